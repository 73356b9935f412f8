const arrays: number[][] = [];

process.on('message', () => {
  for (;;) {
    arrays.push(Array<number>(100_000).fill(0));
  }
});
