/** A phone's SQLite is ready at once. */
export {};
