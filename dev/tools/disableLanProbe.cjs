// Expo probes the default gateway even when offline. With no interfaces listed, it skips the probe.
require('node:os').networkInterfaces = () => ({});
