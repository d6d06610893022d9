import { servePreview } from './lib/preview-server'

const port = Number(process.env.PORT ?? 8081)

servePreview(port).then(
  ({ url }) => console.log(`Workout Recap preview: ${url}`),
  (error: Error) => {
    console.error(`Cannot serve the preview: ${error.message}. Choose another port with PORT.`)
    process.exitCode = 1
  },
)
