/** The parts that a region's invented names are made of, each list separated by spaces. The stems are made up. */
export interface NameParts {
    countries: string;
    stems: string;
    placeEndings: string;
    surnameEndings: string;
    givenNames: string;
    /** Separated by commas, with `*` for the place. */
    clubs: string;
}

// prettier-ignore
export const NAME_PARTS = {
    english: {
        countries: 'GB-ENG GB-SCT GB-WLS GB-NIR IE GI MT US CA AU NZ AG BS BB BZ BM VG KY DM GD GY JM KN TT TC',
        stems: 'Arlen Brindle Corvan Dunmar Elver Farrow Gildan Harrel Ister Jarrin Kestle Larkin Mossel Norrel Orrin Pellam Quarren Rendle Sarrow Tarvel Ulmer Varley Wexel Yarrin',
        placeEndings: 'ford wick bury mouth field ton bridge dale haven moor stead gate',
        surnameEndings: 'son by wood shaw well cott',
        givenNames: 'Alfie Ben Callum Declan Ethan Finn George Harvey Isaac Jude Kieran Lewis Mason Nathan Owen Reece',
        clubs: '* United,* Town,* City,* Rovers,* Athletic,* Albion,* Wanderers,*',
    },
    german: {
        countries: 'DE AT CH LI LU',
        stems: 'Ammels Brenken Dorrin Elvers Falwen Gremmen Hollern Isken Jorven Kremmels Lorren Mellers Norken Orben Pressen Quellin Rannen Sellwer Tavren Ulven Vesken Wolmen Zerren Drosken',
        placeEndings: 'bach burg dorf feld hausen heim stadt tal brück au rode furt',
        surnameEndings: 'mann er berger hofer meier huber',
        givenNames: 'Anton Bastian David Emil Felix Florian Hannes Jonas Jürgen Lukas Moritz Niklas Paul Sören Tim Valentin',
        clubs: 'FC *,SV *,VfB *,TSV *,Eintracht *,Fortuna *,SC *,Viktoria *',
    },
    dutch: {
        countries: 'NL BE SR AW BQ CW',
        stems: 'Aalver Brekkel Dorven Elmer Grauwel Hemmel Korven Lommer Maarsel Noorven Oostel Rijnsel Stavel Terwel Veller Wolder Zandel Zwellen',
        placeEndings: 'dam hoven dijk veen broek wijk meer haven',
        surnameEndings: 'man s stra ink huis kamp',
        givenNames: 'Bram Daan Gijs Jelle Joost Koen Lars Maarten Niels Pim Ruben Sander Stijn Teun Thijs Wout',
        clubs: 'FC *,SC *,VV *,Sparta *,* Boys,Racing *',
    },
    nordic: {
        countries: 'DK NO SE FI IS FO EE LV LT',
        stems: 'Alver Brenne Dravn Elme Fjäll Grøne Hvale Isken Jorme Kvarn Lyse Mørne Norve Rønne Skarve Tjelle Ulve Vinne',
        placeEndings: 'stavik sund holmen borga dalen näset fors løkka',
        surnameEndings: 'sen gaard lund qvist berg strøm',
        givenNames: 'Aksel Anders Björn Eero Elias Emil Henrik Jesper Kasper Magnus Mikkel Nils Oskar Rasmus Søren Viktor',
        clubs: '* IF,* BK,FK *,* IL,IK *,* FF',
    },
    spanish: {
        countries: 'ES AD AR BO CL CO EC PY PE UY VE CR CU DO SV GT HN MX NI PA PR PH',
        stems: 'Alcorv Belmar Carrov Dorav Escarn Fuenv Galdr Hontav Izarr Jarand Lomb Mervad Navarr Olmedr Peñav Quintr Robled Salvarr Torrev Valdr',
        placeEndings: 'illo osa ejo ares uela ión edo anes',
        surnameEndings: 'ez ano ero ado ín oza',
        givenNames: 'Adrián Álvaro Andrés Bruno Diego Emilio Gonzalo Héctor Iván Joaquín Lucas Martín Nicolás Pablo Raúl Tomás',
        clubs: 'Atlético *,Deportivo *,Real *,CD *,Unión *,Sporting *,* CF,Racing *',
    },
    portuguese: {
        countries: 'PT BR AO CV ST MO',
        stems: 'Alvor Barrav Corvel Dourav Estrav Farrol Gondr Itarav Jurem Lourav Marvol Nevog Ourel Pedrav Ribald Serrav Tavor Varzel',
        placeEndings: 'inha eira ões al ópolis ães elos ança',
        surnameEndings: 'es eiro inho ão ado im',
        givenNames: 'Afonso André Caio Diogo Duarte Fábio Gonçalo Henrique João Leandro Matheus Nuno Otávio Rui Tiago Vítor',
        clubs: 'Atlético *,Desportivo *,União *,SC *,Grêmio *,* FC',
    },
    italian: {
        countries: 'IT SM RO MD',
        stems: 'Alborr Belvar Castrev Dorav Ferrav Gravell Lumar Montrev Norcell Orvell Pietrav Querc Roccav Salvin Torrev Valmir Vescar Zaffer Cervar Brenn',
        placeEndings: 'ano ella ino ate ona etto isi ara engo ola',
        surnameEndings: 'ini etti one ucci elli aro',
        givenNames: 'Alessio Andrea Dario Davide Elia Enrico Fabio Giacomo Lorenzo Luca Marco Matteo Niccolò Pietro Simone Tommaso',
        clubs: 'AC *,US *,* Calcio,Virtus *,Pro *,Atletico *,*',
    },
    french: {
        countries: 'FR GF RE NC PF',
        stems: 'Aubrel Belvar Chavrel Dorvel Écrel Fonvar Grével Jouvar Lormel Mervad Noivel Orvel Pontrel Roquel Sauvar Trével Valmer Vézor',
        placeEndings: 'ac court ville ières ay mont on euil',
        surnameEndings: 'ier eau in ard et ot',
        givenNames: 'Adrien Antoine Baptiste Clément Étienne Florian Gaël Hugo Jérémy Loïc Mathis Noé Quentin Rémi Théo Yanis',
        clubs: 'AS *,Olympique *,Stade *,FC *,US *,Racing *',
    },
    slavic: {
        countries: 'PL CZ SK HU SI HR BA RS ME MK BG UA BY RU XK AL GE AM',
        stems: 'Brezl Černav Dravl Gorsk Hradn Jelav Krasl Łęgor Mirosk Novrad Orlav Plesn Rudav Slavr Trnel Velsk Zabrel Żelan',
        placeEndings: 'ovo ice ica in ograd any ovac opol',
        surnameEndings: 'ić ov ski ek enko ik',
        givenNames: 'Andrej Bojan Damir Filip Goran Ivan Jakub Kamil Luka Marek Michał Nikola Ondřej Pavel Stefan Tomáš',
        clubs: 'FK *,Dinamo *,Slavia *,Lokomotiva *,NK *,Sloga *,Spartak *',
    },
    greek: {
        countries: 'GR CY',
        stems: 'Avrel Drosal Elarn Galer Ithar Kalver Lefrin Melarn Nerav Orval Pelarn Rovel Selarn Therav Velin Xerav',
        placeEndings: 'ia os ada ini ousa ika',
        surnameEndings: 'akis idis opoulos as atos ou',
        givenNames: 'Alexis Andreas Christos Dimitris Giorgos Ilias Kostas Lefteris Manolis Nikos Petros Sotiris Stavros Thanos',
        clubs: 'AE *,Apollon *,Aris *,Ethnikos *,Doxa *,AO *',
    },
    turkic: {
        countries: 'TR AZ KZ KG TJ TM UZ AF IR MN',
        stems: 'Akçıl Bozlar Çamrak Derlin Eğren Gökrem Ilgın İncel Karsun Kızrak Meral Narlın Özren Sarçın Şenrak Tuzran Ulçay Yelren',
        placeEndings: 'kent hisar ova tepe dere pınar köy şehir',
        surnameEndings: 'oğlu er soy han taş can',
        givenNames: 'Ahmet Barış Burak Çağlar Deniz Emre Furkan Gökhan Hakan İlker Kerem Mert Oğuz Selim Timur Yiğit',
        clubs: '*spor,* FK,* Gençlik,* Belediye,* İdman Yurdu,Yeni *',
    },
    arabic: {
        countries: 'DZ EG LY MA MR SD TN DJ SO BH IQ JO KW LB OM PS QA SA SY AE YE IL',
        stems: 'Barzal Dahran Falzam Ghazr Hamzar Jarwal Kharz Lazham Marzal Nahzar Qasral Ramzal Sahzar Tarzam Wadhal Zahwar',
        placeEndings: 'iya an at oun a ir',
        surnameEndings: 'i awi ani ouri eddine',
        givenNames: 'Adel Amir Bilal Fahad Hamza Hassan Idris Karim Khalid Mehdi Nabil Omar Rami Sami Tariq Youssef',
        clubs: 'Al-*,Ittihad *,Shabab *,Nadi *,* SC,Najm *',
    },
    southAsian: {
        countries: 'IN PK BD NP BT LK MV MU',
        stems: 'Amrav Bhelar Chandrel Devral Girnav Harvel Indral Jalvar Kesrav Lohrav Mehral Nilvar Pashav Ratnel Suvral Tarvel',
        placeEndings: 'pur abad nagar garh kot ganj',
        surnameEndings: 'kar ani wal ia esh',
        givenNames: 'Aarav Anil Arjun Bikash Dev Farhan Imran Kiran Manish Nikhil Pranav Rahul Rohan Sanjay Tenzin Vikram',
        clubs: '* FC,* United,* Sporting,* Tigers,* Mills,* City',
    },
    eastAsian: {
        countries: 'JP KR CN HK TW TH VN LA KH MM MY SG BN ID',
        stems: 'Aoren Banri Chenra Daisho Enrai Fuyo Hanro Jinra Kairo Lanshi Mirai Nanro Renka Senra Tairo Yunra',
        placeEndings: 'gawa shan jin hama buri yang',
        surnameEndings: 'ta moto no wan ki',
        givenNames: 'Anh Arif Chen Daiki Haru Hyun Jun Kenji Minh Min-jae Ren Riku Somchai Tao Wei Yuto',
        clubs: '* FC,* United,* Dragons,* Phoenix,* Harbour,* City',
    },
    pacific: {
        countries: 'AS CK FJ GU PG WS SB TV VU',
        stems: 'Aroli Faleni Hanui Kaveli Lomai Malevi Navei Oruli Palei Rakei Savoli Tavei Uleni Vaili Wanei Motuli',
        placeEndings: 'loa nui tapu vai moana langi',
        surnameEndings: 'toa fua ki na sau',
        givenNames: 'Afa Eroni Ioane Isaia Jone Kalo Manu Pita Roy Sefa Sione Tavita Tevita Viliami',
        clubs: '* FC,* United,* Sharks,* Youth,* Warriors,* Breakers',
    },
    african: {
        countries: '',
        stems: 'Abor Bamel Chikor Dumel Ekol Gwand Ibor Jemb Kasor Lumor Mbale Ndor Okol Sembe Tamor Wend Yamb Zomel',
        placeEndings: 'anga esi oro undu ala ongo',
        surnameEndings: 'u ani eke ou ah',
        givenNames: 'Abdou Amadou Baraka Chidi Daouda Emeka Femi Ibrahima Juma Kofi Kwame Moussa Sekou Sipho Tendai Thabo',
        clubs: '* Stars,* United,AS *,* Lions,* Rangers,* Heroes,* FC',
    },
} satisfies Record<string, NameParts>;
