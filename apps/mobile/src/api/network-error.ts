/** No response of this API arrived: there is no signal, or a proxy or captive portal answered. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** The body starts like a JSON object but does not parse, so it is no captive portal's page. */
export class MalformedJsonError extends NetworkError {
  override name = 'MalformedJsonError';
}

export class TimeoutError extends NetworkError {
  override name = 'TimeoutError';
}
