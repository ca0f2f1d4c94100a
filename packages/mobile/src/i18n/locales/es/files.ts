export default require.context('..', true, /^\.\/es\/.*\.json$/);
