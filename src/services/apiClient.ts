import axios, { type AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import { ApiError, NETWORK_ERROR_CODE, type ErrorResponse } from './ApiError';

const REQUEST_TIMEOUT_MS = 30_000;

export interface ApiClient {
  baseUrl: string;
  /** Rejects with an `ApiError`, or with axios's `CanceledError` when a signal aborts it. */
  http: AxiosInstance;
  getToken(): string | null;
  setToken(token: string | null): void;
}

function createNetworkError(message: string): ApiError {
  return new ApiError(null, { code: NETWORK_ERROR_CODE, message });
}

function convertError({ response, message }: AxiosError<ErrorResponse | undefined>): ApiError {
  if (typeof response?.data?.code === 'string') {
    return new ApiError(response.status, response.data);
  }
  if (response && response.status >= 500) {
    return new ApiError(response.status, { code: 'service_unavailable', message });
  }
  if (response?.status === 413) {
    return new ApiError(response.status, { code: 'too_large', message });
  }
  // Any other answer came from something in between, such as a school's web filter.
  return createNetworkError(message);
}

/** A Wi-Fi sign-in page answers 200 to everything, which must not count as a saved edit. */
function rejectHtmlResponse(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw createNetworkError(`${response.config.url} answered with text/html`);
  }
  return response;
}

/** `onAccessLost` is called when the server no longer accepts the current token. */
export function createApiClient(
  baseUrl: string,
  onAccessLost: (code: string) => void = () => undefined,
): ApiClient {
  let token: string | null = null;
  const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  http.interceptors.request.use(config => {
    if (token) {
      config.headers.Authorization = `Bearer ${token}`;
    }
    return config;
  });

  http.interceptors.response.use(rejectHtmlResponse, (error: unknown) => {
    if (axios.isCancel(error) || !axios.isAxiosError<ErrorResponse | undefined>(error)) {
      throw error;
    }
    const apiError = convertError(error);
    // A late answer to the previous user's request must not end the current user's session.
    if (apiError.isAccessLost && error.config?.headers.Authorization === `Bearer ${token}`) {
      onAccessLost(apiError.code);
    }
    throw apiError;
  });

  return {
    baseUrl,
    http,
    getToken: () => token,
    setToken: newToken => {
      token = newToken;
    },
  };
}

/** For a download that the platform's file storage makes, outside axios. */
export function buildDownloadRequest(
  api: ApiClient,
  path: string,
): { url: string; headers: Record<string, string> } {
  return {
    url: api.http.getUri({ url: path }),
    headers: { Authorization: `Bearer ${api.getToken()}` },
  };
}
