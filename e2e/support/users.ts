import { randomUUID } from "node:crypto";

import { type ApiClient, createApiClient, getData } from "@sayline/core/api";

import { API_URL } from "./environment";

export type TestUser = { id: string; email: string; password: string; api: ApiClient };

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export async function registerUser(email = createEmail()): Promise<TestUser> {
  const password = randomUUID();
  let token: string | null = null;
  const api = createApiClient({ baseUrl: API_URL, getToken: () => token });
  const result = await getData(api.http.POST("/auth/register", { body: { email, password } }));
  token = result.token;
  return { id: result.user.id, email, password, api };
}
