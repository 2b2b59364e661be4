// Without this, firebase-admin probes the Google Cloud metadata address for credentials. The emulator's
// function discovery does not inherit the variable from the shell.
process.env.METADATA_SERVER_DETECTION = 'none';
