// Expo's dev server and fast-check use these built-ins, which Node 20 lacks.
require('core-js/actual/iterator');
require('core-js/actual/promise/with-resolvers');
