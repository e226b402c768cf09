/** No response of this API arrived: there is no signal, or a proxy or captive portal answered. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

export class TimeoutError extends NetworkError {
  override name = 'TimeoutError';
}
