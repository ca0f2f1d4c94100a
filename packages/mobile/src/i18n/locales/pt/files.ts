export default require.context('..', true, /^\.\/pt\/.*\.json$/);
