import axios, { type AxiosInstance } from 'axios';

/**
 * Without these, iOS adds the user's languages and the system version, which tell phones apart.
 */
const FIXED_HEADERS = { 'Accept-Language': 'en', 'User-Agent': 'Pollex' };

/** Requests carry no cookies and are the same from every phone. Any status but 200 rejects. */
export function createHttpClient(timeoutMs: number): AxiosInstance {
  return axios.create({
    timeout: timeoutMs,
    headers: FIXED_HEADERS,
    withCredentials: false,
    validateStatus: status => status === 200,
  });
}
