require('fast-check').configureGlobal({ seed: 20250303, numRuns: 60 })
