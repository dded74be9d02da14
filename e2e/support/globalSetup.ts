import { getPreviewBuild } from './stack.ts'

export default async function setUpTests(): Promise<void> {
  await getPreviewBuild()
}
