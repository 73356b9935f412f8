// `imageUri` selects the behaviour. A successful response has the process id as its total.
process.on('message', ({ imageUri }) => {
  if (imageUri === 'crash') {
    process.exit(3);
  } else if (imageUri === 'hang') {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 60_000);
  } else if (imageUri === 'unreadable') {
    process.send!({ errorMessage: 'unreadable image' });
  } else {
    process.send!({ receipt: { items: [{ label: imageUri }], totalMinor: process.pid } });
  }
});
