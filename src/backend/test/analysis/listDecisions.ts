import { runExtractive } from './meetingInput.ts'

const GREETINGS = ['Hello.', 'Hi.', 'Hello.', 'Are we on?', 'Yes.', 'Okay.', 'Thank you.']
const FAREWELLS = ['Last item, the car park.', 'Nothing there.', 'Thank you.']

/** Adds an opening and a close to `lines`, since weak evidence counts for less at a meeting's ends. */
export async function listDecisions(lines, opening = []) {
  const { minutes } = await runExtractive([...opening, ...GREETINGS, ...lines, ...FAREWELLS])
  return minutes.decisions.map((decision) => decision.text)
}
