package auth

import "toran/server/api"

// messages is the sign-in text of one language. All but English are model-translated.
type messages struct {
	// CodeFormat takes the code.
	CodeFormat string
	Title      string
	LinkPrompt string
	LinkNotice string
	PagePrompt string
	PageButton string
}

var messagesByLanguage = map[api.Language]messages{
	api.LanguageEn: {
		CodeFormat: "%s is your Toran sign-in code. It works for 10 minutes. Do not share it.",
		Title:      "Sign in to Toran",
		LinkPrompt: "Open this link on your phone to sign in to Toran:",
		LinkNotice: "The link works once, for 15 minutes. If you did not ask for it, ignore this e-mail.",
		PagePrompt: "Tap the button on the phone that has the Toran app.",
		PageButton: "Open Toran",
	},
	api.LanguageHi: {
		CodeFormat: "%s आपका Toran साइन-इन कोड है। यह 10 मिनट तक मान्य है। किसी को न बताएँ।",
		Title:      "Toran में साइन इन करें",
		LinkPrompt: "Toran में साइन इन करने के लिए यह लिंक अपने फ़ोन पर खोलें:",
		LinkNotice: "यह लिंक 15 मिनट तक, एक ही बार चलेगा। अगर आपने इसे नहीं माँगा है, तो इस ई-मेल को अनदेखा करें।",
		PagePrompt: "जिस फ़ोन में Toran ऐप है, उस पर यह बटन दबाएँ।",
		PageButton: "Toran खोलें",
	},
	api.LanguageMr: {
		CodeFormat: "%s हा तुमचा Toran साइन-इन कोड आहे. तो 10 मिनिटे वैध आहे. कोणालाही सांगू नका.",
		Title:      "Toran मध्ये साइन इन करा",
		LinkPrompt: "Toran मध्ये साइन इन करण्यासाठी ही लिंक तुमच्या फोनवर उघडा:",
		LinkNotice: "ही लिंक 15 मिनिटांत एकदाच वापरता येते. तुम्ही ती मागितली नसेल, तर या ई-मेलकडे दुर्लक्ष करा.",
		PagePrompt: "Toran ॲप असलेल्या फोनवर हे बटण दाबा.",
		PageButton: "Toran उघडा",
	},
	api.LanguageGu: {
		CodeFormat: "%s તમારો Toran સાઇન-ઇન કોડ છે. તે 10 મિનિટ માન્ય છે. કોઈને જણાવશો નહીં.",
		Title:      "Toran માં સાઇન ઇન કરો",
		LinkPrompt: "Toran માં સાઇન ઇન કરવા આ લિંક તમારા ફોન પર ખોલો:",
		LinkNotice: "આ લિંક 15 મિનિટ સુધી, એક જ વાર ચાલશે. જો તમે તે માગી ન હોય, તો આ ઈ-મેલ અવગણો.",
		PagePrompt: "જે ફોનમાં Toran ઍપ છે તેના પર આ બટન દબાવો.",
		PageButton: "Toran ખોલો",
	},
	api.LanguageTa: {
		CodeFormat: "%s உங்கள் Toran உள்நுழைவுக் குறியீடு. 10 நிமிடங்கள் செல்லும். யாரிடமும் பகிர வேண்டாம்.",
		Title:      "Toran-இல் உள்நுழையுங்கள்",
		LinkPrompt: "Toran-இல் உள்நுழைய இந்த இணைப்பை உங்கள் போனில் திறக்கவும்:",
		LinkNotice: "இந்த இணைப்பு 15 நிமிடங்களுக்குள் ஒருமுறை மட்டுமே செயல்படும். நீங்கள் கேட்கவில்லை என்றால் இந்த மின்னஞ்சலைப் புறக்கணிக்கவும்.",
		PagePrompt: "Toran ஆப் உள்ள போனில் இந்தப் பொத்தானைத் தட்டவும்.",
		PageButton: "Toran-ஐத் திற",
	},
	api.LanguageTe: {
		CodeFormat: "%s మీ Toran సైన్-ఇన్ కోడ్. ఇది 10 నిమిషాలు పనిచేస్తుంది. ఎవరికీ చెప్పకండి.",
		Title:      "Toran లో సైన్ ఇన్ చేయండి",
		LinkPrompt: "Toran లో సైన్ ఇన్ చేయడానికి ఈ లింక్\u200cను మీ ఫోన్\u200cలో తెరవండి:",
		LinkNotice: "ఈ లింక్ 15 నిమిషాల లోపు ఒక్కసారే పనిచేస్తుంది. మీరు అడగకపోతే ఈ ఈ-మెయిల్\u200cను పట్టించుకోకండి.",
		PagePrompt: "Toran యాప్ ఉన్న ఫోన్\u200cలో ఈ బటన్ నొక్కండి.",
		PageButton: "Toran తెరవండి",
	},
	api.LanguageKn: {
		CodeFormat: "%s ನಿಮ್ಮ Toran ಸೈನ್-ಇನ್ ಕೋಡ್. ಇದು 10 ನಿಮಿಷ ಮಾನ್ಯ. ಯಾರಿಗೂ ಹೇಳಬೇಡಿ.",
		Title:      "Toran ಗೆ ಸೈನ್ ಇನ್ ಮಾಡಿ",
		LinkPrompt: "Toran ಗೆ ಸೈನ್ ಇನ್ ಮಾಡಲು ಈ ಲಿಂಕ್ ಅನ್ನು ನಿಮ್ಮ ಫೋನ್\u200cನಲ್ಲಿ ತೆರೆಯಿರಿ:",
		LinkNotice: "ಈ ಲಿಂಕ್ 15 ನಿಮಿಷದೊಳಗೆ ಒಮ್ಮೆ ಮಾತ್ರ ಕೆಲಸ ಮಾಡುತ್ತದೆ. ನೀವು ಕೇಳಿರದಿದ್ದರೆ ಈ ಇ-ಮೇಲ್ ಅನ್ನು ನಿರ್ಲಕ್ಷಿಸಿ.",
		PagePrompt: "Toran ಆ್ಯಪ್ ಇರುವ ಫೋನ್\u200cನಲ್ಲಿ ಈ ಬಟನ್ ಒತ್ತಿ.",
		PageButton: "Toran ತೆರೆಯಿರಿ",
	},
	api.LanguageBn: {
		CodeFormat: "%s আপনার Toran সাইন-ইন কোড। এটি 10 মিনিট বৈধ। কাউকে জানাবেন না।",
		Title:      "Toran-এ সাইন ইন করুন",
		LinkPrompt: "Toran-এ সাইন ইন করতে এই লিংকটি আপনার ফোনে খুলুন:",
		LinkNotice: "লিংকটি 15 মিনিটের মধ্যে একবারই কাজ করবে। আপনি এটি না চেয়ে থাকলে এই ই-মেল উপেক্ষা করুন।",
		PagePrompt: "যে ফোনে Toran অ্যাপ আছে, সেখানে এই বোতামটি চাপুন।",
		PageButton: "Toran খুলুন",
	},
}
