export const AI_DISCLOSURE =
  'Recordings and Replay turns go to an AI service for transcripts and summaries, and so do recent messages when someone asks @assistant.';
