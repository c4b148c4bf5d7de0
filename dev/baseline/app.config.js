module.exports = { name: 'Baseline', slug: 'mamekan-baseline', platforms: ['web'] };
