export const AI_DISCLOSURE =
  'Only if you allow it, your speech goes to an AI service for transcripts and summaries, and so do your recent messages when someone asks @assistant.';
