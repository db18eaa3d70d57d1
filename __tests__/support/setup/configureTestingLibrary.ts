import { configure } from '@testing-library/react-native';

// Fake milliseconds, so the limit does not depend on the machine's speed.
configure({ asyncUtilTimeout: 3000 });
