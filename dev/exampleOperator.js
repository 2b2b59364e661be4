export const EXAMPLE_OPERATOR = {
  name: 'Example Software Ltd',
  address: '1 Example Street, Springfield',
  supportEmail: 'support@example.com',
};
