export function createMemoryShareSheet() {
  const sharedMessages = [];
  return {
    sharedMessages,
    shareText: async (message) => {
      sharedMessages.push(message);
    },
  };
}
