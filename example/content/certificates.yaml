- key: standard
  title: Certificate of completion
  signer: Dana Whitfield
  signerTitle: Head of Learning
