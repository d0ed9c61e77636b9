import { RESET_CODE_MINUTES as MINUTES, type Locale } from '@pilates/core';

export const resetMail: Record<Locale, (code: string) => { subject: string; text: string }> = {
  en: (code) => ({
    subject: 'Your password reset code',
    text: `Enter this code in the app to choose a new password:

${code}

It works once, within ${MINUTES} minutes. If you did not ask for it, ignore this mail and your password stays as it is.
`,
  }),
  ko: (code) => ({
    subject: '비밀번호 재설정 인증번호',
    text: `앱에 아래 인증번호를 입력하고 새 비밀번호를 설정해 주세요.

${code}

인증번호는 ${MINUTES}분 동안 한 번만 사용할 수 있습니다. 요청하신 적이 없다면 이 메일은 무시하셔도 되며, 비밀번호는 바뀌지 않습니다.
`,
  }),
  ja: (code) => ({
    subject: 'パスワード再設定の確認コード',
    text: `アプリに次の確認コードを入力して、新しいパスワードを設定してください。

${code}

このコードは${MINUTES}分以内に1回だけ使えます。お心当たりがない場合は、このメールを破棄してください。パスワードは変更されません。
`,
  }),
};
