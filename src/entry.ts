// On the web, loading this starts SQLite's worker, which then compiles while the first screen renders.
import 'expo-sqlite';
import 'expo-router/entry';
