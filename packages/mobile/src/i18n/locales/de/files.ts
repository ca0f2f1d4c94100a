export default require.context('..', true, /^\.\/de\/.*\.json$/);
