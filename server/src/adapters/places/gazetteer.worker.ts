import { parentPort } from 'node:worker_threads';
import { gazetteer, type Gazetteer } from './gazetteer';

parentPort?.on('message', ([question, input]: [keyof Gazetteer, never]) => {
  parentPort?.postMessage(gazetteer[question](input));
});
