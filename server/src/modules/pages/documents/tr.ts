import type { Documents } from './documents.types.js';

export const turkishDocuments: Documents = {
  languageName: 'Türkçe',
  supportLabel: 'Soruların için bize yaz:',
  privacy: {
    title: 'Gizlilik',
    sections: [
      {
        heading: 'Hesabın',
        body: 'E-posta adresini, adını, soyadını ve şifrenin özetini (hash) hesabını silene kadar saklarız. Diğer kişiler yalnızca adını görür. Soyadının ilk harfi ayrıca sıralamada ve moderatörlere görünür. Başka hiçbir kullanıcı e-posta adresini görmez.',
      },
      {
        heading: 'Konumun',
        body: 'Uyarıları açarsan, yakınındaki hayvanları sana bildirmek için telefonunun son konumunu saklarız. Bunu başka kimse görmez, geçmiş tutmayız ve uygulama konumunu arka planda asla okumaz. Uyarıları kapattığında veya çıkış yaptığında silinir.\n\nHarita, veteriner ve yardım hattı aramaları sunucumuza bir konum veya harita alanı gönderir. Bunu yanıt vermek için kullanır, saklamayız.',
      },
      {
        heading: 'İhbarlar ve notlar',
        body: 'Giriş yapmış kullanıcılar fotoğrafları ve konumuyla ihbarlarını, notlarını ve bir hayvan için yolda olduğunu ya da ona yardım ettiğini görebilir. Bir ihbar, kapandıktan veya geri çekildikten 24 saat sonra fotoğrafları, notları ve yardım beyanlarıyla birlikte silinir. İhbar, hayvana yardım edildikten 15 dakika sonra ya da acil değilse 14 gün hareketsiz kaldığında kapanır.',
      },
      {
        heading: 'Kayıp hayvanlar',
        body: 'Giriş yapmış kullanıcılar, iletişim notu dahil ilanını görebilir. Bir görülme bildirimini yalnızca hayvanın sahibi, bildirimi gönderen ve moderatörler görür. İlan, sahibi kapattıktan 24 saat sonra fotoğrafları ve görülme bildirimleriyle birlikte silinir.',
      },
      {
        heading: 'Fotoğraflar',
        body: 'Konum ve kamera bilgileri her fotoğraftan önce telefonunda, sonra yeniden sunucumuzda kaldırılır. Yüklenip paylaşılmayan bir fotoğraf 24 saat sonra silinir. “Yardım ettim” için çektiğin fotoğraf telefonunda kontrol edilir ve telefonundan asla çıkmaz.',
      },
      {
        heading: 'Puanlar, bildirimler ve engellemeler',
        body: 'Puanlarını ve rozetlerini, engellediğin kişilerin listesini ve her paylaşımın iki kez gönderilmesini önleyen rastgele bir numarayı hesabını silene kadar saklarız. Puanlarda eylemin tarihi ve türü bulunur; konum veya metin bulunmaz. Bildirimler en fazla 30 gün saklanır.',
      },
      {
        heading: 'Şikâyetler',
        body: 'Moderatörler şikâyet edilen içeriği ve gerekçeni görür, ancak kim olduğunu görmez. Gizlenen içerik, gizlendikten 30 gün sonra silinir. Şikâyet, ilgili metnin kopyasıyla birlikte, sonuçlandıktan 30 gün sonra silinir.',
      },
      {
        heading: 'Giriş ve güvenlik',
        body: 'Giriş yapılan her telefonun oturumunda rastgele bir cihaz numarası, dili ve uyarı ayarların bulunur. Oturum, çıkış yaptığında veya 60 gün kullanılmadığında sona erer. Şifre sıfırlama kodu 15 dakika geçerlidir. Kötüye kullanımı sınırlamak için denemeleri, IP veya e-posta adresinin kodlanmış hâliyle en fazla yaklaşık bir gün boyunca sayarız. Pawflare sunucusunun kayıtlarında e-posta adresi, IP adresi veya konum bulunmaz.',
      },
      {
        heading: 'Diğer şirketler',
        body: "Pawflare'de reklam yoktur ve verilerini satmayız. Haritayı Google Haritalar çizer; bu nedenle Google, baktığın alanı kendi gizlilik politikası kapsamında alır. Uygulama “Yardım ettim” fotoğrafını Google ML Kit ile kontrol eder; ML Kit Google'a kullanım istatistikleri gönderebilir, ancak fotoğrafı göndermez. Barındırma ve e-posta sağlayıcılarımız verileri bizim adımıza işler.",
      },
      {
        heading: 'Verilerini silme',
        body: "Hesabını istediğin zaman Profil'den silebilirsin. Profilin ve paylaştığın her şey hemen, fotoğraf dosyaların birkaç dakika içinde silinir. Yedeklerde, yenileriyle değiştirilene kadar bir kopya kalabilir.",
      },
    ],
  },
  rules: {
    title: 'Topluluk kuralları',
    sections: [
      {
        heading: 'Pawflare bir veteriner veya resmî kurum değildir',
        body: 'Gönüllüler gelmeyebilir. Bir hayvanın hayatı tehlikedeyse bir veterineri veya belediyeni de ara.',
      },
      {
        heading: 'Gerçek olanı bildir',
        body: 'Gördüğün hayvanları, gördüğün yerde ve kendi fotoğraflarınla paylaş. Yalnızca hayati tehlike varsa acil olarak işaretle ve yalnızca gerçekten yardım ettiysen yardım ettiğini söyle.',
      },
      {
        heading: 'Hayvanlara asla zarar verme',
        body: "Pawflare'i hayvanlara zarar vermek, onları alıp satmak veya bu amaçla bulmak için kullanma. Yaraları yalnızca yardım edeceklerin görmesi gerektiği kadar göster.",
      },
      {
        heading: 'İnsanlara saygı göster',
        body: 'Taciz, tehdit, nefret söylemi, cinsel veya yasa dışı içerik yasaktır. Başkasının yüzünü, ev adresini veya telefon numarasını paylaşma.',
      },
      {
        heading: 'Reklam ve para talebi yok',
        body: 'Reklam yapma, bağış toplama veya ödül isteme. Hayvanının kendisinde olduğunu söyleyen birine asla ödeme yapma.',
      },
      {
        heading: 'Güvende kal',
        body: 'Yaralı veya korkmuş bir hayvan ısırabilir. Trafikten ve özel mülklerden uzak dur, tanımadığın kişilerle halka açık yerlerde buluş.',
      },
      {
        heading: 'Bir kural çiğnendiğinde',
        body: 'Her paylaşımı veya kişiyi şikâyet edebilir, görmek istemediğin kişiyi engelleyebilirsin. Moderatörler her şikâyeti 24 saat içinde inceler. İçeriği gizleyebilir ve hesapları askıya alabilirler. Hata yaptıklarını düşünüyorsan destek ekibine yaz.',
      },
    ],
  },
  accountDeletion: {
    title: 'Hesabını sil',
    sections: [
      {
        heading: 'Uygulamada',
        body: "Pawflare'i aç, Profil'e git, Hesabı sil'i seç ve onay sözcüğünü yaz. Hesabın askıya alınmış olsa da bunu yapabilirsin. Şifreni unuttuysan önce giriş ekranından sıfırla.",
      },
      {
        heading: 'Uygulama olmadan',
        body: 'Hesabının e-posta adresinden destek ekibine yaz ve hesabını silmemizi iste.',
      },
      {
        heading: 'Neler silinir',
        body: 'Profilin, oturumların, cihazların, konumun, ihbarların, notların, kayıp ilanların, görülme bildirimlerin, puanların, rozetlerin, bildirimlerin ve engellemelerin hemen, fotoğraf dosyaların birkaç dakika içinde silinir. Bu işlem geri alınamaz.',
      },
      {
        heading: 'Neler kalır',
        body: 'Yardım ettiğin bir ihbar, silinene kadar adın olmadan yardım edildi olarak kalır. Gönderdiğin şikâyetler, seninle bağlantısı olmadan, sonuçlandıktan 30 gün sonrasına kadar kalır. Yedeklerde, yenileriyle değiştirilene kadar verilerinin bir kopyası kalabilir.',
      },
    ],
  },
};
