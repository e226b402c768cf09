import { ApiError, groupBy, type OutputOf } from '@logbook/domain';
import type { ResponseFetcher } from '../../dev/fakes/fake-network';
import { type ApiRequest, type OperationName, type Operations, parseApiRequest } from './parse-api-request';
import { rejectOnAbort } from './reject-on-abort';
import { listScopedRecords, type TestRecords } from './test-records';

/** Per operation: its JSON body, an error, or a raw `Response`, as for a download. */
export type FakeResponses = { [Name in OperationName]?: OutputOf<Operations[Name]> | ApiError | Response };

/**
 * Serves `records` through the change feed and has no other server logic. A request without an entry in `responses`
 * stays in flight, so a command remains pending and its patches remain visible.
 */
export class FakeApi {
  responses: FakeResponses = {};
  private readonly requests: ApiRequest[] = [];
  private recordsVersion = 1;

  constructor(private records: TestRecords = {}) {}

  /** Replaces the entities of each given type. The phone receives them with its next sync. */
  replaceRecords(records: TestRecords): void {
    this.records = { ...this.records, ...records };
    this.recordsVersion += 1;
  }

  listInputs(name: OperationName): ApiRequest['input'][] {
    return this.requests.filter((request) => request.name === name).map((request) => request.input);
  }

  readonly fetchResponse: ResponseFetcher = async (url, init) => {
    const request = parseApiRequest(url, init);
    this.requests.push(request);

    const result = this.responses[request.name] ?? this.getChangeFeedResponses(request)[request.name];
    if (result === undefined) return rejectOnAbort(init.signal);
    if (result instanceof Response) return result.clone();
    if (result instanceof ApiError) {
      return Response.json({ code: result.code, message: result.message }, { status: result.status });
    }
    return Response.json(result);
  };

  private getChangeFeedResponses({ input }: ApiRequest): FakeResponses {
    const cursor = String(this.recordsVersion);
    const recordsByScopeId = groupBy(listScopedRecords(this.records), (record) => record.scopeId);
    const records = recordsByScopeId.get(String(input.scopeId)) ?? [];
    return {
      listScopes: { scopes: [...recordsByScopeId.keys()].map((id) => ({ id, cursor })) },
      getSyncPage: { records, cursor, hasMore: false, isReset: true },
    };
  }
}
