import { userSchema } from '@kapualj/domain/users';

/** The signed-in user's profile on the server. */
export function createAccount({ api, session }) {
  return {
    async updateProfile(changes) {
      const options = { method: 'PATCH', body: changes, schema: userSchema };
      const user = await api.sendRequest('/me', options);
      await session.setUser(user);
      return user;
    },

    /** Takes over the changes made on another device, unless this one made any in the meantime. */
    async refreshProfile(options) {
      const previousUser = session.getState().user;
      const user = await api.sendRequest('/me', { ...options, schema: userSchema });
      if (session.getState().user === previousUser) await session.setUser(user);
    },

    async deleteAccount() {
      await api.sendRequest('/me', { method: 'DELETE' });
      await session.signOut();
    },
  };
}
