import './platform/warm-up';
import 'expo-router/entry';
