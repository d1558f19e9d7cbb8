import { runProgram } from '../server/src/program';
import { serveDev } from './server/serveDev';

runProgram(() => serveDev());
