export default require.context('..', true, /^\.\/fr\/.*\.json$/);
