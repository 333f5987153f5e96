/** Returns a permission that starts undetermined and is granted on request. */
export function createTestPermission() {
  let status = 'undetermined';

  return {
    getPermission: async () => status,

    async requestPermission() {
      if (status === 'undetermined') {
        status = 'granted';
      }
      return status;
    },

    setPermission(value) {
      status = value;
    },
  };
}
