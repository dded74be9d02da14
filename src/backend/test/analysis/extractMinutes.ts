import { runExtractive } from './meetingInput.ts'

const GREETINGS = ['Hello.', 'Hi.', 'Hello.', 'Are we on?', 'Yes.', 'Okay.', 'Thank you.']
const FAREWELLS = ['Last item, the car park.', 'Nothing there.', 'Thank you.']

export function listTexts(items) {
  return items.map((item) => item.text)
}

export async function extractMinutes(lines, overrides?) {
  return (await runExtractive(lines, overrides)).minutes
}

export async function extractActions(lines) {
  return (await extractMinutes(lines)).actions
}

/** Each action's owner and due date. */
export async function extractFields(lines) {
  return (await extractActions(lines)).map(({ owner, due }) => [owner, due])
}

/** Adds an opening and a close to `lines`, since weak evidence counts for less at a meeting's ends. */
export async function listDecisions(lines, opening = []) {
  const minutes = await extractMinutes([...opening, ...GREETINGS, ...lines, ...FAREWELLS])
  return listTexts(minutes.decisions)
}
