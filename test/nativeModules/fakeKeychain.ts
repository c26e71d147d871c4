/** Replaces react-native-keychain with a map from service to password. */
type ServiceOptions = { service: string };

const passwords = new Map<string, string>();

export const ACCESSIBLE = {};
export const STORAGE_TYPE = {};

export const getGenericPassword = jest.fn(
  async ({ service }: ServiceOptions) =>
    passwords.has(service) && { password: passwords.get(service) },
);

export const setGenericPassword = jest.fn(
  async (_username: string, password: string, { service }: ServiceOptions) => {
    passwords.set(service, password);
    return { service };
  },
);

export const resetGenericPassword = async ({ service }: ServiceOptions) =>
  passwords.delete(service);

export function clearKeychain(): void {
  passwords.clear();
}
