import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { deferSharedChunk } from '@/services/device/sharedChunk';

deferSharedChunk();
registerRootComponent(App);
