export * from './link';
export * from './phone';
export * from './program';
export * from './scratchStore';
export * from './testClock';
export * from './testPanel';
export * from './until';
export * from './world';
