// Jest raises the limit to 100 frames. React, `expect` and the Admin SDK capture a stack on nearly every call.
Error.stackTraceLimit = 8;
