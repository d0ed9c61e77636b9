import { callApi, type SignedIn } from '@pilates/core';
import { enterAccount } from '../../data/account';
import { transport } from '../../data/transport';

export async function authenticate(route: 'sign-in' | 'sign-up' | 'confirm-reset', body: object): Promise<void> {
  const signedIn = await callApi<SignedIn>(transport, { method: 'POST', path: `/auth/${route}`, body });
  await enterAccount(signedIn, { isNewAccount: route === 'sign-up' });
}
