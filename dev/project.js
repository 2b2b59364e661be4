// The `demo-` prefix keeps the Firebase SDKs and CLI from contacting a real project.
export const PROJECT_ID = 'demo-zeroward';
