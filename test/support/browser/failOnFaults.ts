import { expectNoFaults } from './faults';

afterEach(expectNoFaults);
