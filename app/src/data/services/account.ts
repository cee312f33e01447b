import type { Login, PasswordChange } from '@remote-alarm/protocol';
import type { AxiosInstance } from 'axios';

import {
  alertsTokenSchema,
  deviceListSchema,
  tokensSchema,
} from '@remote-alarm/protocol';

import { failureOf } from '../failures';

export async function logIn(http: AxiosInstance, login: Login) {
  return tokensSchema.parse((await http.post('/auth/login', login)).data);
}

export async function renewTokens(http: AxiosInstance, refreshToken: string) {
  const { data } = await http.post('/auth/refresh', { refreshToken });
  return tokensSchema.parse(data);
}

export async function logOut(http: AxiosInstance) {
  await http.post('/auth/logout', {});
}

export async function requestAlertsToken(http: AxiosInstance) {
  const { data } = await http.post('/auth/alerts-token', {});
  return alertsTokenSchema.parse(data).alertsToken;
}

export async function changePassword(
  http: AxiosInstance,
  change: PasswordChange,
) {
  await http.post('/auth/password', change);
}

export async function fetchDevices(http: AxiosInstance) {
  return deviceListSchema.parse((await http.get('/auth/devices')).data).devices;
}

/** One that has been signed out already counts as done. */
export async function signOutDevice(http: AxiosInstance, deviceId: string) {
  await http.delete(`/auth/devices/${deviceId}`).catch((error: unknown) => {
    if (failureOf(error).error !== 'notFound') {
      throw error;
    }
  });
}
