const SERVICE_START_DELAY_MS = 100;

/** A double of react-native-background-actions. `status` is 'stopped', 'starting', 'running' or 'crashed'. */
export function createBackgroundServiceDouble(timer, { isServiceRefused = false }) {
  const service = {
    status: 'stopped',
    startOptions: [],

    async start(task, options) {
      service.status = 'starting';
      service.startOptions.push(options);
      timer.scheduleCallback(() => {
        if (service.status !== 'starting') return;
        service.status = isServiceRefused ? 'stopped' : 'running';
        if (!isServiceRefused) task().then(service.stop);
      }, SERVICE_START_DELAY_MS);
    },

    async stop() {
      // Android kills an app whose foreground service stops before it has shown its notification.
      if (service.status === 'starting') service.status = 'crashed';
      if (service.status === 'running') service.status = 'stopped';
    },
  };
  return service;
}
