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

export function createFakeDeviceLock() {
  return {
    isThumbnailHidden: false,
    authenticateUser: jest.fn().mockResolvedValue('confirmed'),
    hideAppThumbnail() {
      this.isThumbnailHidden = true;
      return () => {
        this.isThumbnailHidden = false;
      };
    },
  };
}
