export default require.context('..', true, /^\.\/tr\/.*\.json$/);
