import 'expo-router/entry';
import { receiveFixes } from '@/lib/device/location';
import { recordFixes } from '@/stores/walk';

// The phone may start the app with no screen at all, just to hand it locations.
receiveFixes(recordFixes);
