// Node 20 lacks these.
import 'core-js/es/iterator';
import 'core-js/es/object/group-by';
import 'core-js/es/promise/with-resolvers';
