// Loaded into a program under test. Resident size would not show a leak: the allocator keeps freed pages for reuse.
let readings = 0;

process.on('SIGUSR2', async () => {
    // Buffers are freed only after the collection that finds them dead.
    for (let pass = 0; pass < 2; pass++) await globalThis.gc({ execution: 'async' });
    const { heapUsed, external } = process.memoryUsage();
    console.log(`Reading ${++readings}: ${Math.round((heapUsed + external) / 2 ** 20)} MiB in use`);
});
