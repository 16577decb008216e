import sharp from 'sharp'

function drawPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 80, height: 60, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer()
}

export async function uploadPhoto(person, purpose = 'photo'): Promise<string> {
  return (await person.upload(`/uploads?purpose=${purpose}`, await drawPhoto(), 'photo.jpg')).body
    .id
}

export async function loanApplication(person, change = {}) {
  const docIds = [await uploadPhoto(person), await uploadPhoto(person)]
  return {
    purpose: 'build',
    amountTHB: '500000',
    termMonths: 120,
    monthlyIncomeTHB: '45000',
    employment: 'salaried',
    docIds,
    ...change,
  }
}

export const statusesOf = (answers) => answers.map(({ status }) => status).sort()
