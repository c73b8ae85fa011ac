import type {
  PathsWithMethod,
  RequestBodyJSON,
  RequiredKeysOf,
  SuccessResponseJSON,
} from 'openapi-typescript-helpers';
import type { paths } from '@/lib/api.generated';

export type ApiMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiPath<Method extends ApiMethod> = PathsWithMethod<paths, Method>;

type Operation<Method extends ApiMethod, Path extends ApiPath<Method>> = Extract<
  paths[Path][Method],
  { parameters: { path?: unknown; query?: unknown } }
>;

type RequestParameters<Method extends ApiMethod, Path extends ApiPath<Method>> = Pick<
  Operation<Method, Path>['parameters'],
  'path' | 'query'
>;

export type RequestBody<Method extends ApiMethod, Path extends ApiPath<Method>> = RequestBodyJSON<
  Operation<Method, Path>
>;

export type ResponseBody<
  Method extends ApiMethod,
  Path extends ApiPath<Method>,
> = SuccessResponseJSON<Operation<Method, Path>>;

/** `path` fills the `{placeholders}` of the route. */
type RequestOptions<Method extends ApiMethod, Path extends ApiPath<Method>> = RequestParameters<
  Method,
  Path
> &
  (Operation<Method, Path> extends { requestBody: object }
    ? { body: RequestBody<Method, Path> }
    : { body?: never });

/** The options can be omitted only for an operation that requires none. */
export type RequestFunction<Method extends ApiMethod> = <Path extends ApiPath<Method>>(
  route: Path,
  ...options: [RequiredKeysOf<RequestOptions<Method, Path>>] extends [never]
    ? [options?: RequestOptions<Method, Path>]
    : [options: RequestOptions<Method, Path>]
) => Promise<ResponseBody<Method, Path>>;
