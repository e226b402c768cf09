import type { ResponseFetcher } from '../../../apps/mobile/dev/fakes/fake-network';
import { type OperationName, parseApiRequest } from '../../../apps/mobile/test/support/parse-api-request';

/** `forwardRequest` sends the request to the real server. */
export type Interceptor = (forwardRequest: () => Promise<Response>, signal: AbortSignal) => Promise<Response>;

interface Rule {
  name: OperationName | '*';
  interceptor: Interceptor;
  remainingCount: number;
}

/** Sits between one phone and the server, for requests and file transfers. */
export class FakeProxy {
  /** Every request that has left the phone. */
  requestNames: OperationName[] = [];
  private rules: Rule[] = [];

  /** Passes the next `count` requests of operation `name`, or of any operation for `*`, to `interceptor`. */
  interceptRequests(name: Rule['name'], interceptor: Interceptor, { count = Infinity } = {}): void {
    this.rules.push({ name, interceptor, remainingCount: count });
  }

  clearInterceptors(): void {
    this.rules = [];
  }

  /** Resolves once the server has answered the next `name` request, with a function that delivers the response. */
  holdNextResponse(name: OperationName): Promise<() => void> {
    return new Promise((resolveHold) => {
      const holdResponse: Interceptor = async (forwardRequest) => {
        const response = await forwardRequest();
        await new Promise<void>((releaseResponse) => resolveHold(releaseResponse));
        return response;
      };
      this.interceptRequests(name, holdResponse, { count: 1 });
    });
  }

  readonly fetchResponse: ResponseFetcher = (url, request) => {
    const { name } = parseApiRequest(url, request);
    this.requestNames.push(name);

    const rule = this.rules.find((candidate) => candidate.remainingCount > 0 && [name, '*'].includes(candidate.name));
    if (!rule) return fetch(url, request);
    rule.remainingCount -= 1;
    return rule.interceptor(() => fetch(url, request), request.signal);
  };
}
