export function createFakeHomeWidget() {
  return {
    snapshot: null,
    async showSnapshot(snapshot) {
      this.snapshot = snapshot;
    },
  };
}

export function createFakeBackgroundTask() {
  return {
    isRegistered: false,
    async register() {
      this.isRegistered = true;
    },
    async unregister() {
      this.isRegistered = false;
    },
  };
}
