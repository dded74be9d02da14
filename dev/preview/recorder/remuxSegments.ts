import {
  BlobSource,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  OggOutputFormat,
  Output,
  StreamTarget,
  WEBM,
} from 'mediabunny'

const MAX_HEADER_BYTES = 256

async function* readPackets(segments: File[]) {
  for (const segment of segments) {
    const input = new Input({ source: new BlobSource(segment), formats: [WEBM] })
    try {
      // A page killed in its first timeslice leaves no audio and at most part of the header.
      const track = segment.size > MAX_HEADER_BYTES ? await input.getPrimaryAudioTrack() : null
      const decoderConfig = await track?.getDecoderConfig()
      if (!track || !decoderConfig) continue
      for await (const packet of new EncodedPacketSink(track).packets()) {
        yield { packet, decoderConfig }
      }
    } finally {
      input.dispose()
    }
  }
}

/**
 * Copies the Opus packets of `segments` into one Ogg file, without decoding them. Unlike
 * MediaRecorder's WebM, the result has a duration and is seekable. `target` changes only when the
 * whole file is written, and stays empty when there is no packet.
 */
export async function remuxSegments(segments: File[], target: FileSystemFileHandle): Promise<void> {
  const source = new EncodedAudioPacketSource('opus')
  let output: Output | undefined
  let timestamp = 0
  for await (const { packet, decoderConfig } of readPackets(segments)) {
    if (!output) {
      output = new Output({
        format: new OggOutputFormat(),
        target: new StreamTarget(await target.createWritable(), { chunked: true }),
      })
      output.addAudioTrack(source)
      await output.start()
    }
    await source.add(packet.clone({ timestamp }), { decoderConfig })
    timestamp += packet.duration
  }
  await output?.finalize()
}
