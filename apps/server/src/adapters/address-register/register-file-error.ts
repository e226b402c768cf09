/** The file is not a valid address register. The message names the line or the column. */
export class RegisterFileError extends Error {
  override name = 'RegisterFileError';
}
