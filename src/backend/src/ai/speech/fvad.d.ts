declare module '@echogarden/fvad-wasm' {
  interface FvadModule {
    HEAP16: Int16Array
    _malloc(byteCount: number): number
    _fvad_new(): number
    _fvad_reset(instance: number): void
    _fvad_set_mode(instance: number, mode: number): number
    _fvad_set_sample_rate(instance: number, sampleRate: number): number
    /** Returns 1 for speech. */
    _fvad_process(instance: number, framePointer: number, sampleCount: number): number
  }

  export default function loadFvad(): Promise<FvadModule>
}
