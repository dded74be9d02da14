import { generateKeyPairSync, X509Certificate } from 'node:crypto'
import { SignJWT } from 'jose'
import jsrsasign from 'jsrsasign'

const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1'
const LEAF_OID = '1.2.840.113635.100.6.11.1'

function createCertificate(name, extensions, issuer?) {
  const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '400101000000Z',
    sbjpubkey: keys.publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: (issuer ?? keys).privateKey.export({ type: 'pkcs8', format: 'pem' }),
  }).getPEM()
  return { name, privateKey: keys.privateKey, der: new X509Certificate(pem).raw }
}

/** A root, an intermediate and a leaf in the App Store's format, with new keys. */
export function createCertificateChain({ leafOid = LEAF_OID } = {}) {
  const authorityExtension = { extname: 'basicConstraints', cA: true }
  const root = createCertificate('Test Root', [authorityExtension])
  const intermediate = createCertificate(
    'Test Intermediate',
    [authorityExtension, { extname: INTERMEDIATE_OID, extn: '0500' }],
    root
  )
  const leaf = createCertificate('Test Leaf', [{ extname: leafOid, extn: '0500' }], intermediate)
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'))
  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  }
}
