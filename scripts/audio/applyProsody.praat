# Resynthesizes speech.pcm as speech.wav with the tiers in pitch.tsv and duration.tsv.
form Apply prosody
  sentence directory
  positive sampleRate
endform

# Overlap-add draws random numbers in voiceless intervals.
random_initializeWithSeedUnsafelyButPredictably (1)

Read Sound from raw 16-bit Little Endian file: directory$ + "/speech.pcm"
Override sampling frequency: sampleRate
duration = Get total duration
manipulation = To Manipulation: 0.01, 60, 300

pitchTier = Create PitchTier: "pitch", 0, duration
@addPoints: pitchTier, directory$ + "/pitch.tsv"
selectObject: manipulation, pitchTier
Replace pitch tier

durationTier = Create DurationTier: "duration", 0, duration
@addPoints: durationTier, directory$ + "/duration.tsv"
selectObject: manipulation, durationTier
Replace duration tier

selectObject: manipulation
Get resynthesis (overlap-add)
Save as WAV file: directory$ + "/speech.wav"

procedure addPoints: .tier, .path$
  .table = Read Table from tab-separated file: .path$
  selectObject: .tier
  for .row to object [.table].nrow
    Add point: object [.table, .row, "time"], object [.table, .row, "value"]
  endfor
endproc
