export interface CompletionRequest {
  instructions: string;
  /** Users' text goes here, never into `instructions`. */
  input: string;
  /** Asks for JSON of this shape. The caller must still validate the reply. */
  jsonSchema?: { name: string; schema: object };
  signal?: AbortSignal;
}

export interface LanguageModel {
  completeText(request: CompletionRequest): Promise<string>;
}

export interface Transcriber {
  /** `wav` is 16 kHz mono audio of one speaker, at most 30 s long. */
  transcribeAudio(wav: Buffer, signal?: AbortSignal): Promise<string>;
}

/** A client is absent if the operator has configured no endpoint for it. */
export interface AiClients {
  /** Who runs the endpoints, as shown to users. */
  aiProviderName?: string;
  languageModel?: LanguageModel;
  transcriber?: Transcriber;
}
